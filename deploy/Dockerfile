# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
# Packing installs the locked dependencies, and builds the server and the web app.
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/build \
    npm install --global --ignore-scripts /build/asthma-diary-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=30s \
    CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["asthma-diary"]
CMD ["serve"]
