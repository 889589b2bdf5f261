import { field } from './field.js';

const notes = [
  {
    id: 'routine',
    name: 'Routine or instructions',
    type: 'note',
    glyph: 'format-list-numbered',
    categories: ['procedures'],
    example: 'School mornings',
    words: 'how to procedure guide',
    fields: [field('when', 'When'), field('steps', 'Steps', 'steps')],
    more: [
      field('forWhom', 'For whom'),
      field('supplies', 'Supplies, and where they are', 'list'),
      field('warning', 'What not to do', 'long'),
      field('phone', 'Who to call', 'phone'),
    ],
  },
  {
    id: 'babysitter',
    name: 'Babysitter notes',
    type: 'note',
    glyph: 'teddy-bear',
    categories: ['procedures'],
    example: 'For the babysitter',
    words: 'sitter nanny childcare kids',
    fields: [
      field('address', 'Home address', 'address'),
      field('children', 'Children', 'list'),
      field('away', 'Where we are, and until when', 'long'),
      field('backup', 'Backup adult’s phone', 'phone'),
      field('allergies', 'Allergies', 'list'),
      field('bedtime', 'Bedtime', 'steps'),
    ],
    more: [
      field('medicines', 'Medicines', 'list'),
      field('meals', 'Meals', 'long'),
      field('rules', 'Rules', 'list'),
      field('firstAid', 'Where the first-aid kit is'),
      field('doctor', 'Doctor’s phone', 'phone'),
    ],
  },
  {
    id: 'note',
    name: 'Note',
    type: 'note',
    glyph: 'note-text-outline',
    categories: ['procedures'],
    example: 'Paint colours',
    words: 'memo',
    fields: [],
    more: [],
  },
];

export { notes };
