const BLANKS = { nullable: null, boolean: false, number: 0, array: [] };

/**
 * Fills the fields that the fake does not model with "none", so that it need not grow
 * with the product. The contract test shows where the server says otherwise.
 */
export function withBlanks({ def }, value) {
  if (value === undefined) return BLANKS[def.type];
  if (value === null) return null;
  if (def.innerType) return withBlanks(def.innerType, value);
  if (def.element) return value.map(item => withBlanks(def.element, item));
  if (!def.shape) return value;
  return Object.fromEntries(
    Object.entries(def.shape).map(([name, field]) => [
      name,
      withBlanks(field, value[name]),
    ]),
  );
}
