import cors from "cors";
import helmet from "helmet";

// The app may be pointed at any other server, and keeps its photos as blobs.
const ANY_SOURCE = ["'self'", "http:", "https:", "blob:", "data:"];

export const securityHeaders = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        connectSrc: ANY_SOURCE,
        imgSrc: ANY_SOURCE,
        mediaSrc: ANY_SOURCE,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: { includeSubDomains: false },
  }),
  // Any origin is safe here: access rests on a bearer token, never on a cookie.
  cors({
    exposedHeaders: ["Retry-After", "Content-Range", "Accept-Ranges"],
    maxAge: 7200,
  }),
];
