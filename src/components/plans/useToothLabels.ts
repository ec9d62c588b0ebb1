import {useTranslation} from 'react-i18next';
import {capitalizeFirst} from '../../utils/text';
import {
  getQuadrant,
  getToothPosition,
  type Quadrant,
  type ToothMark,
} from './teeth';

const QUADRANT_KEYS = {
  1: 'upperRight',
  2: 'upperLeft',
  3: 'lowerLeft',
  4: 'lowerRight',
} as const;

const POSITION_KEYS = {
  1: 'centralIncisor',
  2: 'lateralIncisor',
  3: 'canine',
  4: 'firstPremolar',
  5: 'secondPremolar',
  6: 'firstMolar',
  7: 'secondMolar',
  8: 'thirdMolar',
} as const;

interface ToothLabels {
  /** "Upper right" */
  getQuadrantName(quadrant: Quadrant): string;
  /** "Tooth 16, upper right first molar", followed by `mark` if there is one. */
  getToothName(tooth: number, mark?: ToothMark): string;
  /** "Teeth 16, 26", or an empty string for no teeth. */
  formatTeeth(teeth: number[]): string;
}

export const useToothLabels = (): ToothLabels => {
  const {t} = useTranslation();
  return {
    getQuadrantName: quadrant =>
      capitalizeFirst(t(`plans.teeth.quadrant.${QUADRANT_KEYS[quadrant]}`)),
    getToothName: (tooth, mark) => {
      const name = t('plans.teeth.name', {
        tooth,
        quadrant: t(
          `plans.teeth.quadrant.${QUADRANT_KEYS[getQuadrant(tooth)]}`,
        ),
        position: t(
          `plans.teeth.position.${POSITION_KEYS[getToothPosition(tooth)]}`,
        ),
      });
      return mark ? `${name}: ${t(`plans.teeth.mark.${mark}`)}` : name;
    },
    formatTeeth: teeth =>
      teeth.length === 0
        ? ''
        : t('plans.teeth.list', {count: teeth.length, teeth: teeth.join(', ')}),
  };
};
