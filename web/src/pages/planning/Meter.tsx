import { Box, Typography } from '@mui/material';
import type { MeterProps } from '@waste/frontend';
import { colors } from '../../styles/theme';

/** A bar under words that say the same. */
export function Meter({ label, text, percent, over }: MeterProps) {
  const { waiting } = colors.tones;
  return (
    <div>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 2, mb: 0.75 }}>
        <Typography variant="body2" sx={{ fontWeight: 600 }}>
          {label}
        </Typography>
        <Typography variant="body2" sx={over ? { color: waiting.text, fontWeight: 600 } : { color: colors.secondText }}>
          {text}
        </Typography>
      </Box>
      <div style={{ height: 6, borderRadius: 3, overflow: 'hidden', background: colors.border }}>
        <div
          style={{
            width: `${Math.min(percent, 100)}%`,
            height: '100%',
            borderRadius: 3,
            background: over ? waiting.solid : colors.brand,
            transition: 'width 0.3s',
          }}
        />
      </div>
    </div>
  );
}
