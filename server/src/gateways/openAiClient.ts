import OpenAI from 'openai';

/** A server that implements the OpenAI protocol, such as llama.cpp, Ollama, vLLM or whisper.cpp. */
export interface ModelServerConfig {
  /** Includes the version prefix, usually /v1. */
  baseUrl: string;
  model: string;
  apiKey: string;
}

/** Sets each option that the SDK would otherwise take from an OPENAI_* environment variable. */
export function createOpenAiClient({ baseUrl, apiKey }: ModelServerConfig): OpenAI {
  return new OpenAI({
    // The URL constructor throws on an empty string, which the SDK would replace with its default host.
    baseURL: new URL(baseUrl).href,
    apiKey,
    defaultHeaders: { Authorization: `Bearer ${apiKey}` },
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    logLevel: 'off',
    // The SDK's delay between retries ignores the abort signal, so it could outlast the turn's deadline.
    maxRetries: 0,
  });
}
