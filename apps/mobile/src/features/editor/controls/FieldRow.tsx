import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderRow } from '../../../ui/slider/SliderRow.tsx';
import { type Field, useFieldSlider } from './useFieldSlider.ts';

interface Props extends Field {
  color?: string;
  inherited?: boolean;
}

/** A field of the song as a named slider. */
export function FieldRow({ color, inherited, ...field }: Props): ReactNode {
  const { t } = useTranslation('sound');
  const slider = useFieldSlider(field);

  return (
    <SliderRow title={t(`fields.${field.name}`)} color={color} inherited={inherited} {...slider} />
  );
}
