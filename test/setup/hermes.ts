// Node has these APIs and Hermes lacks them, so code that uses one must fail in tests too.
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Array, 'fromAsync');
Reflect.deleteProperty(Object, 'groupBy');
for (const name of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale']) {
  Reflect.deleteProperty(Intl, name);
}
