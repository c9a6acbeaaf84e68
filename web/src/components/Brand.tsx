import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export const PRODUCT_NAME = 'Waste Tracking';

/** The mark and the product's name, in the colour of the text around it. */
export function Brand({ detail, mark }: { detail?: string; mark?: ReactNode }) {
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, minWidth: 0 }}>
      {mark || <img src="/favicon.svg" alt="" width={40} height={40} />}
      {/* Beside a square logo, and under a wide one. */}
      <Box sx={{ flex: '1 1 140px', minWidth: 0 }}>
        <Typography sx={{ fontSize: 18, fontWeight: 800, letterSpacing: '-0.02em', lineHeight: 1.25 }}>
          {PRODUCT_NAME}
        </Typography>
        {detail && (
          <Typography noWrap title={detail} sx={{ fontSize: 13, opacity: 0.75 }}>
            {detail}
          </Typography>
        )}
      </Box>
    </Box>
  );
}
