import { latitude, longitude, type Point } from '@waste/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapProps } from '../planning';

const SPACED = '(?: ?[,;] | ?;| )';

function pairOf(fraction: string, between: string): RegExp {
  const one = `([-+]?\\d{1,3}${fraction}(?:e-\\d+)?)(?: ?°)?(?: ?([NSEW]))?`;
  return new RegExp(`^\\(?${one}${between}${one}\\)?$`, 'i');
}

// `53,79` alone could be one number or two, so a comma with no space parts only numbers that have a point.
const FORMS = [pairOf('(?:\\.\\d+)?', SPACED), pairOf('\\.\\d+', ' ?,'), pairOf('(?:,\\d+)?', SPACED)];
const IN_DEGREES_AND_MINUTES = /(\d{1,3})° ?([0-5]?\d)['′] ?([0-5]?\d(?:\.\d+)?)["″] ?([NSEW])/gi;

function signed(digits = '', side = '', sides: string): number {
  const degrees = Number(digits.replace(',', '.'));
  if (side === '') return degrees;
  const which = sides.indexOf(side.toUpperCase());
  return which < 0 || degrees < 0 ? NaN : which === 0 ? degrees : 0 - degrees;
}

/** Reads coordinates as map sites give them: `53.7997, -1.5492`, `53,7997; -1,5492` or `53°47'58.9"N 1°32'57.1"W`. */
export function readPosition(text: string): Point | null {
  const plain = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(IN_DEGREES_AND_MINUTES, (_all, d, m, s, side) => `${(Number(d) + m / 60 + s / 3600).toFixed(6)}${side}`);
  const [, first, firstSide, second, secondSide] = FORMS.map((form) => form.exec(plain)).find(Boolean) ?? [];
  if (!first) return null;
  const point = { lat: signed(first, firstSide, 'NS'), lng: signed(second, secondSide, 'EW') };
  return latitude.safeParse(point.lat).success && longitude.safeParse(point.lng).success ? point : null;
}

export const positionText = ({ lat, lng }: Point): string => `${lat}, ${lng}`;

/** Six places are about 10 cm. */
const rounded = ({ lat, lng }: Point) => ({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });

export type Locate = () => Promise<(Point & { accuracyM?: number | null }) | null>;

/** The two ways to fill a coordinates field without typing: the map, and the device's own position. */
export function usePositionPicker(text: string, onChange: (text: string) => void, locate: Locate) {
  const { t } = useTranslation();
  const [state, setState] = useState<{ isLocating?: boolean; note?: string; about?: string }>({});
  const point = readPosition(text);

  async function takeFromDevice() {
    setState({ isLocating: true });
    const fix = await locate().catch(() => null);
    if (!fix)
      return setState({
        about: text,
        note: t('Your position is not available. Allow location access, or paste the coordinates.'),
      });
    const found = positionText(rounded(fix));
    onChange(found);
    const metres = Math.ceil(fix.accuracyM ?? 0);
    setState({ about: found, note: metres > 0 ? t('Accurate to about {{metres}} m', { metres }) : undefined });
  }

  const map: MapProps = {
    pins: point ? [{ id: 'chosen', title: positionText(point), ...point }] : [],
    onPick: (picked) => onChange(positionText(rounded(picked))),
    hideList: true,
    height: 200,
  };
  return { map, takeFromDevice, isLocating: state.isLocating, note: state.about === text ? state.note : undefined };
}
