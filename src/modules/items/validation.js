import * as z from 'zod/mini';

import { toBytes } from '../../../protocol/bytes.js';
import { LIMITS } from '../../../protocol/limits.js';
import { TEXT } from '../strings/index.js';

// In characters, but for the number of fields and the bytes of the whole item.
const ITEM_LIMITS = {
  about: LIMITS.nameChars,
  bytes: LIMITS.dataBytes,
  fields: 100,
  label: 100,
  notes: 50000,
  title: 200,
  value: 20000,
};

const { invalid } = TEXT.vault;

const text = (max) => z.string().check(z.maxLength(max, { error: ({ input }) => invalid.tooLong(max, input.length) }));
const named = (max, message) => text(max).check(z.regex(/\S/, message));

const label = named(ITEM_LIMITS.label, invalid.noLabel);

// No value is refused for its format: a phone number may hold words, and an account number anything.
const schema = z
  .looseObject({
    about: text(ITEM_LIMITS.about),
    fields: z
      .array(z.looseObject({ label, value: text(ITEM_LIMITS.value) }))
      .check(z.maxLength(ITEM_LIMITS.fields, invalid.tooManyFields(ITEM_LIMITS.fields))),
    notes: text(ITEM_LIMITS.notes),
    title: named(ITEM_LIMITS.title, invalid.noTitle),
  })
  .check(
    z.refine(
      (data) => toBytes(JSON.stringify(data)).length <= ITEM_LIMITS.bytes,
      invalid.tooLarge(ITEM_LIMITS.bytes / 1024),
    ),
  );

const placeOf = (data, [name = 'item', index]) => {
  if (name !== 'fields') return name;

  return index === undefined ? 'item' : `field:${data.fields[index].key}`;
};

// Messages by place: `title`, `about`, `notes`, `field:<key>`, or `item` for the whole. Empty when all is well.
const itemProblems = (data) =>
  Object.fromEntries(
    (schema.safeParse(data).error?.issues ?? []).map(({ message, path }) => [placeOf(data, path), message]),
  );

const labelProblem = (name) => label.safeParse(name).error?.issues[0].message;

export { ITEM_LIMITS, itemProblems, labelProblem };
