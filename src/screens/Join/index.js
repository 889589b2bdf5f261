export * from './Join';
