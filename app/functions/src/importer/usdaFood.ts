import type { BasisUnit, Serving } from '@macrocycle/core';

/** A row of a USDA archive with its text formatted for display. Nutrients are read separately. */
export interface UsdaFood {
  fdcId: number;
  name: string;
  brand: string | null;
  /** The company that owns the brand. */
  brandOwner: string | null;
  /** A 14-digit GTIN. */
  barcode: string | null;
  serving: Serving | null;
  basisUnit: BasisUnit;
}

export type RejectionReason =
  | 'superseded revision'
  | 'discontinued'
  | 'missing name'
  | 'missing energy or macro'
  | 'serving is too large'
  | 'negative value'
  | 'macros exceed the weight'
  | 'energy exceeds pure fat'
  | 'energy contradicts the macros';

export type RejectionListener = (reason: RejectionReason) => void;
