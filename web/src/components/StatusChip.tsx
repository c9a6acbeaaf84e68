import { styled } from '@mui/material';
import { STATUS_LABELS, STATUS_TONES, type AnyStatus, type Tone } from '@waste/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../styles/theme';

const Pill = styled('span')({
  display: 'inline-flex',
  alignItems: 'center',
  gap: 6,
  maxWidth: '100%',
  padding: '3px 10px',
  borderRadius: 12,
  fontSize: 12.5,
  fontWeight: 600,
  lineHeight: '18px',
  verticalAlign: 'middle',
  svg: { flexShrink: 0 },
});

export function Tag({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  const { tint, text } = colors.tones[tone];
  return <Pill style={{ backgroundColor: tint, color: text }}>{children}</Pill>;
}

export function Dot({ tone }: { tone: Tone }) {
  return (
    <svg width={7} height={7} aria-hidden>
      <circle cx={3.5} cy={3.5} r={3.5} fill={colors.tones[tone].solid} />
    </svg>
  );
}

export function StatusChip({ status }: { status: AnyStatus }) {
  const { t } = useTranslation();
  return (
    <Tag tone={STATUS_TONES[status]}>
      <Dot tone={STATUS_TONES[status]} />
      {t(STATUS_LABELS[status])}
    </Tag>
  );
}
