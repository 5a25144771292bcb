# Two instances behind Caddy, which gets the TLS certificate. docs/deployment.md has the steps.
name: asthma-diary

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443", "443:443/udp"]
    environment:
      DOMAIN: ${DOMAIN:?set it in deploy/.env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    deploy: { replicas: 2 }
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN}
      TRUST_PROXY: 1
      METRICS_PORT: 9464
      DATABASE_URL: postgres://diary:${DATABASE_PASSWORD:?set it in deploy/.env}@postgres/diary
    # Without S3, the instances share their files, the files' key and the ledger through this volume.
    volumes: ["files:/data"]
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: diary
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      # Over TCP, which is closed while the image makes the database.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=diary]
      interval: 5s
      retries: 12

volumes:
  certificates:
  database:
  files:
