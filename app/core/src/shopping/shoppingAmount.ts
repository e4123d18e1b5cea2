import ceil from 'lodash/ceil';

import type { BasisUnit } from '../foods';
import { convertFromKg, convertGramsToOunces, type UnitSystem } from '../profile';
import type { ShoppingItem } from './shoppingList';

const GRAMS_PER_KG = 1000;
const BULK_UNITS = { g: 'kg', ml: 'l' } as const;

interface ShoppingAmount {
  value: number;
  unit: BasisUnit | 'kg' | 'l' | 'oz' | 'lb';
  fractionDigits: number;
}

function roundAmountUp(value: number, unit: ShoppingAmount['unit']): ShoppingAmount {
  return { value: ceil(value, 1), unit, fractionDigits: 1 };
}

/** Converts `grams` to the unit that a store sells in, rounded up. A volume is always metric. */
export function toShoppingAmount(
  { grams, basisUnit }: Pick<ShoppingItem, 'grams' | 'basisUnit'>,
  units: UnitSystem,
): ShoppingAmount {
  if (units === 'imperial' && basisUnit === 'g') {
    const pounds = convertFromKg(grams / GRAMS_PER_KG, units);
    return pounds >= 1
      ? roundAmountUp(pounds, 'lb')
      : roundAmountUp(convertGramsToOunces(grams), 'oz');
  }
  return grams >= GRAMS_PER_KG
    ? roundAmountUp(grams / GRAMS_PER_KG, BULK_UNITS[basisUnit])
    : { value: grams, unit: basisUnit, fractionDigits: 0 };
}
