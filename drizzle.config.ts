import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/storage/organizer/tables.ts',
  out: './src/storage/organizer/migrations',
});
