import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const NO_CONTENT = { 204: z.void().describe('Done') };

export async function sendNoContent(reply: FastifyReply, done: Promise<unknown>): Promise<void> {
	await done;
	await reply.code(204).send();
}
