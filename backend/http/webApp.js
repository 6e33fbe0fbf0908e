import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';

const SUFFIXES = { br: '.br', gzip: '.gz' };
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, using the `.br` and `.gz` copies made beside its files. */
export function serveWebApp(webDir) {
  function choosePrecompressed(req, res, next) {
    const name = path.posix.normalize(
      req.path === '/' ? '/index.html' : req.path,
    );
    const encoding = Object.keys(SUFFIXES).find(
      candidate =>
        req.acceptsEncodings(candidate) &&
        existsSync(path.join(webDir, name + SUFFIXES[candidate])),
    );
    if (encoding) {
      req.url = name + SUFFIXES[encoding];
      res.type(path.extname(name)).set('Content-Encoding', encoding);
    }
    next();
  }

  function setHeaders(res, file) {
    const lifetime = CONTENT_HASH.test(path.basename(file))
      ? 'max-age=31536000, immutable'
      : 'no-cache';
    res.set('Cache-Control', `public, ${lifetime}`).vary('Accept-Encoding');
  }

  return express
    .Router()
    .use(choosePrecompressed, express.static(webDir, { setHeaders }));
}
