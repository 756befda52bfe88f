import type { FieldName, FieldValue } from '../types';

/** Returns the labelled `values` of `field`, or the inferred ones when the page labels none. */
export function selectValues(values: readonly FieldValue[], field: FieldName): FieldValue[] {
  const fieldValues = values.filter((value) => value.field === field);
  const labelledValues = fieldValues.filter(({ label }) => label !== '');
  return labelledValues.length > 0 ? labelledValues : fieldValues;
}
