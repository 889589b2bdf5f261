import * as z from 'zod/mini';

import { firstProblem } from './foundItem.js';
import { refusal } from './refusal.js';
import { toBytes } from '../../../protocol/bytes.js';
import { LIMITS } from '../../../protocol/limits.js';
import { PARENT_KIND } from '../../../protocol/records.js';
import { ARCHIVE } from '../archive/format.js';
import { itemData, titleOf } from '../items/index.js';
import { checklistSchema, entrySchema, paymentSchema, tripSchema } from '../planForms.js';
import { mapInSlices } from '../slices.js';
import { TEXT } from '../strings/index.js';

const { refused, skips } = TEXT.transfer;
const text = z.string();
const optionalText = z.optional(text);
const categoryName = text.check(z.trim(), z.minLength(1), z.maxLength(LIMITS.nameChars));
const mime = text.check(z.regex(/^(application\/pdf|image\/(gif|jpeg|png|webp))$/));

const categoriesSchema = z.array(z.object({ id: text, kind: text, name: categoryName }));

const recordSchema = z.object({
  category: text,
  data: z.looseObject({ origin: optionalText }),
  file: optionalText,
  id: text,
  kind: z.enum(['attachment', 'checklist', 'entry', 'item', 'payment', 'trip']),
  parent: optionalText,
  pinned: z.optional(z.boolean()),
  ticked: z._default(z.array(text), []),
});

// The file may have been edited by hand, so each record meets the rules of the form that makes it.
const DATA_SCHEMAS = {
  attachment: z.looseObject({ mime, name: text }),
  checklist: z.pipe(z.looseObject({ entries: z.array(z.looseObject({ id: text })) }), checklistSchema),
  // An entry stays in its trip even after the trip's dates have moved away from it.
  entry: entrySchema({ endDate: '2999-12-01', startDate: '1900-02-01' }),
  item: z.pipe(
    z.looseObject({
      about: optionalText,
      fields: z.array(z.looseObject({ key: optionalText, label: text, secret: z.boolean(), value: text })),
      notes: optionalText,
      title: text,
    }),
    z.transform(itemData),
  ),
  payment: paymentSchema(),
  trip: tripSchema,
};

// `files` reads the ZIP's entries. It is missing when the JSON was picked on its own.
const readArchive = async ({ categories, records, version }, files, onProgress) => {
  if (version > ARCHIVE.version) throw refusal(refused.newerExport);

  const listed = categoriesSchema.safeParse(categories).data;
  if (!listed || !Array.isArray(records)) throw refusal(refused.damagedExport);

  const kinds = new Map();

  const problemWith = ({ data, file, id, kind, parent }) => {
    if (kinds.has(id)) return skips.unreadable;
    if (kinds.get(parent) !== PARENT_KIND[kind]) return skips.noParent;
    if (kind === 'item') return firstProblem(data);
    if (toBytes(JSON.stringify(data)).length > LIMITS.dataBytes) return skips.unreadable;
    if (kind !== 'attachment') return undefined;
    if (!files?.has(file)) return skips.noFile;

    return files.sizeOf(file) > LIMITS.fileBytes ? skips.bigFile : undefined;
  };

  const readRecord = (given, index) => {
    const row = index + 1;
    const record = recordSchema.safeParse(given).data;
    if (!record) return { reason: skips.unreadable, row };

    const { data, error } = DATA_SCHEMAS[record.kind].safeParse(record.data);
    const reason = error
      ? skips.invalid(error.issues[0].path.join('.'), skips.unreadable)
      : problemWith({ ...record, data });
    if (reason) return { reason, row, title: text.safeParse(titleOf(record)).data };

    kinds.set(record.id, record.kind);

    return {
      ...record,
      category: listed.find(({ id }) => id === record.category),
      data: { ...data, origin: data.origin ?? record.id },
      row,
    };
  };

  const found = await mapInSlices(records, readRecord, onProgress);

  return { files, found, leftOut: [], source: TEXT.transfer.ownExport };
};

export { readArchive };
