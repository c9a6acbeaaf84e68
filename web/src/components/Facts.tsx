import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { smallHeading } from '../styles/theme';

/** Labelled values, in as many columns as fit. Empty ones are left out. */
export function Facts({ items }: { items: { label: string; value: ReactNode }[] }) {
  return (
    <Box
      component="dl"
      sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(135px, 1fr))', gap: 2, m: 0 }}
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
