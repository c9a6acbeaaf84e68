import { Box, ButtonBase, Typography } from '@mui/material';
import { palettes } from '@waste/core';
import { PIN_GLYPHS, pinColors, type MapPin, type MapProps } from '@waste/frontend';
import { useTranslation } from 'react-i18next';

/** A pin as the map draws it, for a list beside the map. */
export function PinBadge({ pin }: { pin: Pick<MapPin, 'kind' | 'tone' | 'label'> }) {
  const { fill, ink } = pinColors(pin, palettes.light);
  return (
    <span
      aria-hidden
      style={{
        flex: 'none',
        display: 'grid',
        placeItems: 'center',
        width: 28,
        height: 28,
        borderRadius: pin.kind ? 8 : 14,
        background: fill,
        color: ink,
        fontSize: 12,
        fontWeight: 700,
      }}
    >
      {pin.kind ? (
        <svg viewBox="-12 -12 24 24" width={24}>
          <path d={PIN_GLYPHS[pin.kind]} fill="currentColor" />
        </svg>
      ) : (
        (pin.label ?? '•')
      )}
    </span>
  );
}

const row = { display: 'flex', justifyContent: 'flex-start', gap: 1.5, width: 1, py: 1, textAlign: 'left' } as const;

export function PinList({ pins, onPinPress }: MapProps) {
  const { t } = useTranslation();
  return (
    <Box component="ol" aria-label={t('Places on the map')} sx={{ listStyle: 'none', m: 0, mt: 1, p: 0 }}>
      {pins.map((pin) => {
        const content = (
          <>
            <PinBadge pin={pin} />
            <Box component="span" sx={{ minWidth: 0, overflowWrap: 'anywhere' }}>
              <Typography component="span" variant="body2" sx={{ display: 'block', fontWeight: 600 }}>
                {pin.title}
              </Typography>
              <Typography component="span" variant="body2" color="textSecondary">
                {pin.subtitle}
              </Typography>
            </Box>
          </>
        );
        return (
          <li key={pin.id}>
            {onPinPress ? (
              <ButtonBase focusRipple sx={row} onClick={() => onPinPress(pin.id)}>
                {content}
              </ButtonBase>
            ) : (
              <Box sx={{ ...row, alignItems: 'center' }}>{content}</Box>
            )}
          </li>
        );
      })}
    </Box>
  );
}
