import { z } from 'zod';

const PROBE_TIMEOUT_MS = 2500;
/** What Ollama gives a model that it has yet to load, on a small machine. */
const OLLAMA_DEFAULT_WINDOW = 4096;

const tokens = z.number().positive().optional().catch(undefined);
const propsSchema = z.object({ default_generation_settings: z.object({ n_ctx: tokens }) });
const modelsSchema = z.object({
  data: z.array(z.object({ id: z.string(), max_model_len: tokens, context_length: tokens })),
});
const loadedSchema = z.object({ models: z.array(z.object({ name: z.string(), context_length: tokens })) });

export interface ServerInfo {
  model?: string;
  window?: number;
  /** Request fields that turn thinking off and progress reports on. A strict server refuses any that it does not know. */
  options: object;
}

/** An address under the base URL, or with `../` beside its `/v1`, keeping any query. */
export function endpoint(base: string, path: string): URL {
  const url = new URL(base);
  const folder = url.pathname.replace(/\/+$/, '');
  url.pathname = path.startsWith('../') ? folder.replace(/\/v1$/, '') + path.slice(2) : `${folder}/${path}`;
  return url;
}

/** Asks a server about itself in the ways of llama.cpp, vLLM and Ollama. It may answer none of them. */
export async function askServerInfo(
  base: string,
  headers: Record<string, string>,
  chosen?: string,
): Promise<ServerInfo> {
  const probe = <Shape>(path: string, schema: z.ZodType<Shape>) =>
    fetch(endpoint(base, path), { headers, signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) })
      .then(async (response) => schema.parse(await response.json()))
      .catch(() => undefined);
  const [props, models, ollama] = await Promise.all([
    probe('../props', propsSchema),
    probe('models', modelsSchema),
    probe('../api/ps', loadedSchema),
  ]);

  const model = chosen ?? models?.data[0]?.id;
  const listed = models?.data.find(({ id }) => id === model);
  const thinkingOff = { chat_template_kwargs: { enable_thinking: false } };
  if (props)
    return {
      model,
      window: props.default_generation_settings.n_ctx,
      options: { ...thinkingOff, return_progress: true },
    };
  if (listed?.max_model_len) return { model, window: listed.max_model_len, options: thinkingOff };
  if (!ollama) return { model, window: listed?.context_length, options: {} };
  const loaded = ollama.models.find(({ name }) => name === model || name === `${model}:latest`);
  return { model, window: loaded?.context_length ?? OLLAMA_DEFAULT_WINDOW, options: { reasoning_effort: 'none' } };
}
