import { z } from 'zod';

// Zod would otherwise try `new Function`, which the pages' content security policy forbids.
z.config({ jitless: true });
