// Hermes has only Collator, DateTimeFormat and NumberFormat, so code that needs more must fail here as it would there.
['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].forEach(
  (name) => delete Intl[name],
);
