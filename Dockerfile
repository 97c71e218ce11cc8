FROM node:24-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY server/package.json server/
COPY app/package.json app/

FROM manifests AS build
RUN npm ci --ignore-scripts --no-audit
COPY tsconfig*.json ./
COPY core core
COPY server server
COPY app app
RUN npm run build

FROM manifests AS dependencies
RUN npm ci --ignore-scripts --no-audit --omit=dev --workspace=server
# Proofs use two of each font's nine weights.
RUN find node_modules/@expo-google-fonts -name '*.ttf*' \
      ! -name '*_400Regular.ttf' ! -name '*_700Bold.ttf' -delete \
    && find node_modules -type f -name '*.map' -delete

FROM node:24-slim
WORKDIR /app
COPY --from=dependencies /app .
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/app/dist app/dist
COPY server/start.sh server/
# The server runs as Turnkey's user, whose id is not known here.
RUN mkdir -m 1777 state && mkdir bin && ln -s ../server/dist/cli.js bin/cli
ENV NODE_ENV=production HOST=0.0.0.0 PATH=/app/bin:$PATH
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/healthz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["sh", "server/start.sh"]
