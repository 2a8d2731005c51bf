import type { BrowserContext } from "@playwright/test";

const LOOPBACK = ["127.0.0.1", "localhost"];
const NETWORK_PROTOCOL = /^(http|ws)s?:$/;

/** Notes every uncaught error, and stops and notes every request to an origin not allowed. */
export class Guard {
  /** Must be empty when the test ends. */
  readonly problems: string[] = [];
  private readonly origins = new Set<string>();

  /** Lets the app reach a server that the test started. */
  allow(address: string): void {
    const { hostname, origin } = new URL(address);
    if (!LOOPBACK.includes(hostname)) throw new Error(`${origin} is not on loopback.`);
    this.origins.add(origin);
  }

  /** The fixtures' contexts are watched already; call this for one that a test makes itself. */
  async watch(context: BrowserContext): Promise<void> {
    const leaves = (url: URL) =>
      NETWORK_PROTOCOL.test(url.protocol) && !this.origins.has(url.origin);

    context.on("weberror", (event) => this.problems.push(`Uncaught ${event.error().stack}`));
    context.on("request", (request) => {
      if (leaves(new URL(request.url()))) this.problems.push(`Request to ${request.url()}`);
    });
    await context.route(leaves, (route) => route.abort("blockedbyclient"));
    await context.routeWebSocket(leaves, (socket) => {
      this.problems.push(`Request to ${socket.url()}`);
      return socket.close();
    });
  }
}
