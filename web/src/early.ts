import { config } from 'zod';

// The content security policy forbids the `eval` with which Zod would speed up its schemas.
// It reads this setting as each schema is made, so an entry imports this file first.
config({ jitless: true });
