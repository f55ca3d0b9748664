# The build context is the repository root, because the server bundles the core and locales workspaces.

FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY locales/package.json locales/
COPY server/package.json server/
# The root's postinstall script patches phone libraries, which are not installed here.
RUN npm ci --workspace server --ignore-scripts --no-audit --no-fund
COPY core/src core/src
COPY locales locales
COPY server/tsconfig.json server/
COPY server/src server/src
RUN npm run build --workspace server

FROM node:24-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY locales/package.json locales/
COPY server/package.json server/
RUN npm ci --workspace server --omit=dev --ignore-scripts --no-audit --no-fund --cache .npm && rm -rf .npm
COPY server/migrations server/migrations
# The logo and the fonts of the web pages.
COPY assets assets
COPY --from=build /app/server/dist server/dist
# The code belongs to root. The server can write only to its media directory.
RUN install --directory --owner node --group node --mode 700 data/media

ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
# glibc otherwise retains freed image buffers for each thread.
ENV MALLOC_ARENA_MAX=2
USER node
VOLUME /app/data/media
EXPOSE 4000
HEALTHCHECK --interval=15s --timeout=10s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/index.js"]
