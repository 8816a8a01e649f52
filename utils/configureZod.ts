import * as z from 'zod';

// The content security policy of the pages forbids `new Function`, and on Hermes it compiles more slowly
// than a message is validated. This must run before any schema is created.
z.config({ jitless: true });
