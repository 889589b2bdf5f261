export * from './Categories';
