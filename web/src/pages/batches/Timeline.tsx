import { Box, Typography } from '@mui/material';
import type { EventType } from '@waste/core';
import type { TimelineEntry } from '@waste/frontend';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  FiAlertTriangle,
  FiCalendar,
  FiCheckCircle,
  FiClipboard,
  FiClock,
  FiCornerUpLeft,
  FiCornerUpRight,
  FiDownload,
  FiEdit3,
  FiImage,
  FiMapPin,
  FiPackage,
  FiSlash,
  FiTruck,
} from 'react-icons/fi';
import { IconSquare } from '../../components/IconSquare';
import { Tag } from '../../components/StatusChip';
import { colors } from '../../styles/theme';
import { Photos } from './Photos';

const ICONS: Record<EventType, IconType> = {
  requested: FiClipboard,
  scheduled: FiCalendar,
  unscheduled: FiCornerUpLeft,
  skipped: FiAlertTriangle,
  cancelled: FiSlash,
  collected: FiPackage,
  in_transit: FiTruck,
  received: FiDownload,
  set_aside: FiCornerUpLeft,
  rejected: FiAlertTriangle,
  disposed: FiCheckCircle,
  rejection_settled: FiCornerUpRight,
  corrected: FiEdit3,
};

const entryStyle = {
  position: 'relative',
  display: 'grid',
  gridTemplateColumns: '36px minmax(0, 1fr)',
  gap: 1.75,
  '&:not(:last-of-type)': {
    pb: 2.5,
    '&::before': {
      content: '""',
      position: 'absolute',
      inset: '40px auto 4px 17px',
      width: '2px',
      bgcolor: colors.border,
    },
  },
};

function Aside({ icon: Icon, children }: { icon: IconType; children: ReactNode }) {
  return (
    <Typography variant="caption" color="textSecondary" sx={{ display: 'flex', gap: 0.75, mt: 0.75 }}>
      <Icon size={14} aria-hidden style={{ flexShrink: 0, marginTop: 2 }} />
      {children}
    </Typography>
  );
}

function Entry({
  type,
  title,
  tone,
  at,
  when,
  actor,
  lines,
  flags,
  point,
  photos,
  photoNote,
  arrivedNote,
}: TimelineEntry) {
  return (
    <Box component="li" sx={entryStyle}>
      <IconSquare icon={ICONS[type]} tone={tone} />
      <div>
        <Typography variant="h3">{title}</Typography>
        <Typography variant="caption" color="textSecondary" component="p">
          <time dateTime={at}>{when}</time> · {actor}
        </Typography>
        {lines.map((line, i) => (
          <Typography key={i} variant="body2" sx={{ mt: 0.5, whiteSpace: 'pre-line' }}>
            {line}
          </Typography>
        ))}
        {point && <Aside icon={FiMapPin}>{`${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`}</Aside>}
        {arrivedNote && <Aside icon={FiClock}>{arrivedNote}</Aside>}
        {photos.length > 0 && <Photos photos={photos} />}
        {photoNote && <Aside icon={FiImage}>{photoNote}</Aside>}
        {flags.length > 0 && (
          <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.75, mt: 1 }}>
            {flags.map((flag) => (
              <Tag key={flag}>{flag}</Tag>
            ))}
          </Box>
        )}
      </div>
    </Box>
  );
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  return (
    <Box component="ol" sx={{ m: 0, p: 0, listStyle: 'none' }}>
      {entries.map((entry) => (
        <Entry key={entry.id} {...entry} />
      ))}
    </Box>
  );
}
