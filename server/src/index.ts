import { ConfigError, parseConfig } from "./config";
import { startServer } from "./server";

const VARIABLES_BY_SYSCALL: Record<string, string> = {
  getaddrinfo: "HOST",
  listen: "HOST or PORT",
  mkdir: "LOVESPRIG_MEDIA_DIRECTORY",
  access: "LOVESPRIG_MEDIA_DIRECTORY",
};

function describeStartupError(error: NodeJS.ErrnoException): string | undefined {
  const variables = VARIABLES_BY_SYSCALL[error.syscall ?? ""];
  const { message, stack } = error;
  if (variables) return `${variables}: ${message}`;
  return error instanceof ConfigError ? message : stack;
}

try {
  const server = await startServer({ config: parseConfig(process.env) });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => server.stop().then(() => process.exit(0)));
} catch (error) {
  console.error(`Lovesprig cannot start. ${describeStartupError(error as Error)}`);
  process.exit(1);
}
