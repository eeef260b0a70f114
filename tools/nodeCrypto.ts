// Takes the place of expo-crypto where the app's modules run under Node.
export { randomUUID } from 'node:crypto';
