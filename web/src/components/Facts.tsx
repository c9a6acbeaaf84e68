import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { smallHeading } from '../styles/theme';

interface Props {
  items: { label: string; value: ReactNode }[];
  minColumnWidth?: number;
}

/** Labelled values, in as many columns as fit. Empty ones are left out. */
export function Facts({ items, minColumnWidth = 135 }: Props) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: `repeat(auto-fill, minmax(min(${minColumnWidth}px, 45%), 1fr))`,
        gap: 2,
        m: 0,
      }}
    >
      {items
        .filter(({ value }) => value || value === 0)
        .map(({ label, value }, i) => (
          <div key={i}>
            <Typography component="dt" sx={smallHeading}>
              {label}
            </Typography>
            <Typography
              component="dd"
              variant="body2"
              sx={{ mt: 0.25, whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
            >
              {value}
            </Typography>
          </div>
        ))}
    </Box>
  );
}
