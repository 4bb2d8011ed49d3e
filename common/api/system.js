import { z } from 'zod';

export const systemApi = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 once the server is ready',
    access: 'public',
    reply: z.object({ status: z.literal('ready'), testMoney: z.boolean() }),
  },
  getOpenApi: {
    method: 'get',
    path: '/openapi.json',
    summary: 'This description',
    access: 'public',
    reply: z.looseObject({ openapi: z.string() }),
  },
};
