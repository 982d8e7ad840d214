FROM node:20-bookworm-slim AS manifests
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY contract/package.json contract/
COPY backend/package.json backend/

FROM manifests AS build
RUN npm ci --workspace backend --workspace contract
COPY tsconfig.base.json ./
COPY contract contract
COPY backend backend
RUN npm run build

FROM manifests
ENV NODE_ENV=production MEDIA_DIR=/media PORT=3000
RUN npm ci --workspace backend --omit dev && npm cache clean --force && install -d -o node -g node /media
COPY --from=build /app/backend/dist backend/dist
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Without a heap limit, V8 sizes the heap by the host's memory and collects garbage late.
CMD ["node", "--max-old-space-size=512", "backend/dist/server.js"]
