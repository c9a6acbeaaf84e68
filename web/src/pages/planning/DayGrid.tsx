import { Box, IconButton, styled, Typography } from '@mui/material';
import type { Calendar } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { FiChevronLeft, FiChevronRight } from 'react-icons/fi';
import { colors, smallHeading } from '../../styles/theme';

const Grid = styled('div')({
  display: 'grid',
  gridTemplateColumns: 'repeat(7, minmax(0, 1fr))',
  gap: 4,
  textAlign: 'center',
  '& > span': smallHeading,
  button: {
    display: 'grid',
    justifyItems: 'center',
    alignContent: 'start',
    gap: 1,
    height: 52,
    padding: '5px 0 0',
    border: '1.5px solid transparent',
    borderRadius: 12,
    background: colors.page,
    color: colors.text,
    font: 'inherit',
    fontSize: 14,
    fontWeight: 600,
    cursor: 'pointer',
    '&:hover': { background: colors.field },
    '&[aria-current]': { borderColor: colors.brand },
    '&[aria-pressed=true]': { background: colors.action, borderColor: colors.action, color: colors.onAction },
  },
  small: {
    minWidth: 20,
    padding: '0 5px',
    borderRadius: 8,
    background: colors.tones.done.tint,
    color: colors.tones.done.text,
    fontSize: 11,
    lineHeight: '16px',
  },
});

/** Each day with the number of requests that it suits. Pressing one narrows the list to those. */
export function DayGrid({ calendar, onDay }: { calendar: Calendar; onDay: (date: string) => void }) {
  const { t } = useTranslation();
  const { month, days, day, toggleDay, showEarlier, showLater } = calendar;
  return (
    <div>
      <Box sx={{ display: 'flex', alignItems: 'center', mt: -1.5, mr: -1 }}>
        <Typography variant="h3" sx={{ flex: 1, '&::first-letter': { textTransform: 'uppercase' } }}>
          {month}
        </Typography>
        <IconButton aria-label={t('Earlier days')} disabled={!showEarlier} onClick={showEarlier}>
          <FiChevronLeft />
        </IconButton>
        <IconButton aria-label={t('Later days')} onClick={showLater}>
          <FiChevronRight />
        </IconButton>
      </Box>
      <Grid role="group" aria-label={t('Calendar')}>
        {days.slice(0, 7).map(({ weekday }) => (
          <span key={weekday} aria-hidden>
            {weekday}
          </span>
        ))}
        {days.map(({ date, number, count, isToday, label }) => (
          <button
            key={date}
            type="button"
            aria-label={label}
            aria-pressed={date === day}
            aria-current={isToday ? 'date' : undefined}
            onClick={() => {
              toggleDay(date);
              onDay(date);
            }}
          >
            {number}
            {count > 0 && <small>{count}</small>}
          </button>
        ))}
      </Grid>
    </div>
  );
}
