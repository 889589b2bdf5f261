// Only types that SQLite and PostgreSQL share. A column is required unless its type ends in a question mark.
const SCHEMA = {
  accounts: {
    key: ['member'],
    columns: { member: 'text', email: 'text', name: 'text', signKey: 'text', boxKey: 'text', household: 'text?' },
    indexes: [['email'], ['household']],
  },
  sessions: {
    key: ['tokenHash'],
    columns: {
      tokenHash: 'text',
      email: 'text',
      member: 'text?',
      device: 'text?',
      deviceName: 'text?',
      signedInAt: 'bigint',
      lastSeenAt: 'bigint',
    },
    indexes: [['member']],
  },
  codes: { key: ['email'], columns: { email: 'text', codeHash: 'text', tries: 'integer', expiresAt: 'bigint' } },
  counters: { key: ['name'], columns: { name: 'text', count: 'integer', expiresAt: 'bigint' } },
  households: {
    key: ['id'],
    columns: {
      id: 'text',
      genesis: 'text',
      headHash: 'text?',
      rosterLength: 'integer',
      rosterBytes: 'bigint',
      seq: 'bigint',
      tag: 'text?',
      items: 'integer',
      attachments: 'integer',
      bytes: 'bigint',
      grantsMissing: 'integer',
      grantedUntil: 'bigint?',
      premiumUntil: 'bigint?',
      marker: 'text?',
    },
  },
  commits: { key: ['household', 'seq'], columns: { household: 'text', seq: 'bigint', tag: 'text' } },
  entries: {
    key: ['household', 'position'],
    columns: { household: 'text', position: 'integer', hash: 'text', entry: 'text' },
  },
  memberships: {
    key: ['household', 'member'],
    columns: { household: 'text', member: 'text', removedBy: 'integer?' },
    indexes: [['member']],
  },
  grants: {
    key: ['household', 'member', 'category', 'keyId'],
    columns: {
      household: 'text',
      member: 'text',
      category: 'text',
      keyId: 'text',
      from: 'text',
      sealed: 'text',
      seq: 'bigint',
    },
  },
  invites: {
    key: ['codeHash'],
    columns: { codeHash: 'text', household: 'text', expiresAt: 'bigint', usedBy: 'text?' },
    indexes: [['household']],
  },
  joins: {
    key: ['member'],
    columns: { member: 'text', household: 'text', proof: 'text?', seq: 'bigint' },
    indexes: [['household']],
  },
  records: {
    key: ['household', 'id', 'category'],
    columns: {
      household: 'text',
      id: 'text',
      category: 'text',
      kind: 'text',
      parent: 'text?',
      format: 'integer',
      version: 'integer',
      writeId: 'text',
      keyId: 'text',
      state: 'text',
      blobSize: 'integer?',
      blobHash: 'text?',
      seq: 'bigint',
      at: 'bigint',
      chars: 'integer',
      body: 'text',
    },
    indexes: [['household', 'seq', 'category', 'chars']],
    sparse: ['parent', 'blobHash'],
  },
  blobs: { key: ['household', 'hash'], columns: { household: 'text', hash: 'text', name: 'text' } },
  litter: { key: ['name'], columns: { name: 'text', dueAt: 'bigint' } },
  purchases: {
    key: ['id'],
    columns: {
      id: 'text',
      household: 'text',
      store: 'text',
      reference: 'text',
      paidUntil: 'bigint',
      checkAt: 'bigint?',
    },
    indexes: [['household'], ['checkAt']],
  },
};

const addColumn = (table, [name, type]) =>
  table.addColumn(name, type.replace('?', ''), (column) => (type.endsWith('?') ? column : column.notNull()));

const up = async ({ schema }) => {
  for (const [name, { columns, indexes = [], key, sparse = [] }] of Object.entries(SCHEMA)) {
    const index = (...fields) =>
      schema
        .createIndex([name, ...fields].join('_'))
        .on(name)
        .columns(fields);

    await Object.entries(columns)
      .reduce(addColumn, schema.createTable(name))
      .addPrimaryKeyConstraint(`${name}_key`, key)
      .execute();
    for (const fields of indexes) await index(...fields).execute();
    for (const field of sparse) await index('household', field).where(field, 'is not', null).execute();
  }
};

export { SCHEMA, up };
