import { phoneFetch } from '../phoneFetch';

globalThis.fetch = phoneFetch;
