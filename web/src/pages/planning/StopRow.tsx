import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { STATUS_TONES, type SheetStop } from '@waste/core';
import { useFormat, type Planner, type PlanStop } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { FiFileText, FiMenu, FiX } from 'react-icons/fi';
import { PinBadge } from '../../components/map/PinList';
import { StatusChip } from '../../components/StatusChip';

interface Place {
  number: number;
  total: number;
  top: number;
}

export function WorkedRow({ stop, place }: { stop: SheetStop; place: Place }) {
  return (
    <li
      className="row"
      aria-posinset={place.number}
      aria-setsize={place.total}
      style={{ top: place.top, padding: '0 12px 0 36px' }}
    >
      <PinBadge pin={{ label: String(place.number), tone: STATUS_TONES[stop.status] }} />
      <span className="words">
        <strong>{stop.siteName}</strong>
        <small>{stop.wasteName}</small>
      </span>
      <StatusChip status={stop.status} />
    </li>
  );
}

interface Props {
  stop: PlanStop;
  place: Place;
  planner: Planner;
  onDetails: (stop: PlanStop) => void;
  onNudge: (id: string, by: 1 | -1) => void;
}

export function StopRow({ stop, place, planner, onDetails, onNudge }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const sortable = useSortable({ id: stop.id, attributes: { roleDescription: t('handle') } });
  const site = stop.siteName;
  const detailsLabel = t('Manifest details of {{site}}', { site });
  const facts = [format.quantity(stop.estQty, stop.unit), planner.fieldsOf(stop).officialNumber, stop.wasteName];
  return (
    <li
      ref={sortable.setNodeRef}
      className="row"
      aria-posinset={place.number}
      aria-setsize={place.total}
      data-dragging={sortable.isDragging || undefined}
      style={{ top: place.top, transform: CSS.Translate.toString(sortable.transform), transition: sortable.transition }}
    >
      <button
        ref={sortable.setActivatorNodeRef}
        type="button"
        className="handle"
        aria-label={t('Move {{site}}', { site })}
        {...sortable.attributes}
        {...sortable.listeners}
        onKeyDown={(event) => {
          if (event.key !== 'ArrowUp' && event.key !== 'ArrowDown') return;
          event.preventDefault();
          onNudge(stop.id, event.key === 'ArrowUp' ? -1 : 1);
        }}
      >
        <FiMenu aria-hidden />
      </button>
      <PinBadge pin={{ label: String(place.number) }} />
      <span className="words" title={`${site}, ${stop.address}`}>
        <strong>{site}</strong>
        {planner.goneIds.has(stop.id) ? (
          <small className="alarm">{t('No longer open')}</small>
        ) : (
          <small>{facts.filter(Boolean).join(' · ')}</small>
        )}
      </span>
      <button type="button" aria-label={detailsLabel} title={detailsLabel} onClick={() => onDetails(stop)}>
        <FiFileText aria-hidden />
      </button>
      <button type="button" aria-label={t('Remove {{site}}', { site })} onClick={() => planner.toggle([stop])}>
        <FiX aria-hidden />
      </button>
    </li>
  );
}
