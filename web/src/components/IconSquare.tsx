import { Box } from '@mui/material';
import type { Tone } from '@waste/core';
import type { IconType } from 'react-icons';
import { colors } from '../styles/theme';

export function IconSquare({ icon: Icon, tone, size = 36 }: { icon: IconType; tone: Tone; size?: number }) {
  const { tint, text } = colors.tones[tone];
  return (
    <Box
      sx={{
        display: 'grid',
        placeItems: 'center',
        flexShrink: 0,
        width: size,
        height: size,
        borderRadius: '30%',
        bgcolor: tint,
        color: text,
      }}
    >
      <Icon size={Math.round(size * 0.47)} aria-hidden />
    </Box>
  );
}
