// Deletes the built-ins that Node has and Hermes lacks, so that code which needs one fails here too.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const MISSING_BUILT_INS: [owner: object, names: string[]][] = [
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL_MEMBERS.includes(name))],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
