import * as z from 'zod';

// The content security policy forbids `new Function`. This must run before any schema is created.
z.config({ jitless: true });
