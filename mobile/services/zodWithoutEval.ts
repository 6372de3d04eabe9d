// The content security policy forbids eval, which zod would try. Set this way, zod stays out of the first download.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
