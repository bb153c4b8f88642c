/** A stand-in for Anthropic's Messages API on loopback, written from the SDK's types. */
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';

import type Anthropic from '@anthropic-ai/sdk';

export interface ModelCall {
  headers: IncomingHttpHeaders;
  body: Anthropic.MessageCreateParams;
  /** Resolves if the server hangs up before the reply. */
  abandoned: Promise<void>;
}

export interface ModelReply {
  status: number;
  body: unknown;
}

export interface MockModel {
  url: string;
  close(): Promise<void>;
}

export function textBlock(text: string, citedSources: string[] = []): Anthropic.TextBlock {
  const citations = citedSources.map((source, index): Anthropic.CitationsSearchResultLocation => ({
    type: 'search_result_location',
    source,
    title: null,
    cited_text: text,
    search_result_index: index,
    start_block_index: 0,
    end_block_index: 1,
  }));
  return { type: 'text', text, citations: citations.length > 0 ? citations : null };
}

export function messageReply(
  content: Anthropic.ContentBlock[],
  stopReason: Anthropic.StopReason = 'end_turn',
): ModelReply {
  const body: Anthropic.Message = {
    id: 'msg_mock',
    type: 'message',
    role: 'assistant',
    model: 'mock',
    content,
    stop_reason: stopReason,
    stop_details: null,
    stop_sequence: null,
    container: null,
    diagnostics: null,
    usage: {
      input_tokens: 0,
      output_tokens: 0,
      output_tokens_details: null,
      cache_creation: null,
      cache_creation_input_tokens: null,
      cache_read_input_tokens: null,
      inference_geo: null,
      server_tool_use: null,
      service_tier: null,
      speed: null,
    },
  };
  return { status: 200, body };
}

export function errorReply(status: number, error: Anthropic.ErrorObject): ModelReply {
  const body: Anthropic.ErrorResponse = { type: 'error', error, request_id: 'req_mock' };
  return { status, body };
}

export async function startMockModel(
  respond: (call: ModelCall) => ModelReply | Promise<ModelReply>,
): Promise<MockModel> {
  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/messages') {
      response.writeHead(404).end();
      return;
    }
    const abandoned = new Promise<void>((resolve) => {
      response.once('close', () => {
        if (!response.writableEnded) resolve();
      });
    });
    const chunks: Buffer[] = [];
    request.on('data', (chunk: Buffer) => chunks.push(chunk));
    request.on('end', async () => {
      const body = JSON.parse(Buffer.concat(chunks).toString());
      const reply = await respond({ headers: request.headers, body, abandoned });
      response.writeHead(reply.status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(reply.body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The mock has no port.');
  return {
    url: `http://127.0.0.1:${address.port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
