# Reads its settings from .env. See docs/operations.md.
name: dagsro

services:
  nginx:
    image: nginx:1.28-alpine
    restart: unless-stopped
    stop_grace_period: 2m
    ports: ['443:443']
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?Set TLS_DIRECTORY to the directory with fullchain.pem and privkey.pem}:/etc/nginx/tls:ro
    depends_on:
      # nginx resolves the replicas' addresses once, so it restarts when they are replaced.
      server: { condition: service_healthy, restart: true }

  server:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 2m
    deploy: { replicas: 2 }
    environment:
      DATABASE_URL: postgres://dagsro:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD}@database/dagsro
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM}
      SIGNING_SECRET: ${SIGNING_SECRET:?Set SIGNING_SECRET}
      ICE_SERVERS: ${ICE_SERVERS:-}
      TRUSTED_PROXIES: 1
    volumes: ['media:/media']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    configs:
      - { source: database_roles, target: /docker-entrypoint-initdb.d/roles.sql }
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1']
      interval: 5s
      start_period: 60s

configs:
  database_roles:
    content: |
      CREATE ROLE dagsro LOGIN PASSWORD '${DATABASE_PASSWORD}';
      CREATE ROLE dagsro_restricted NOLOGIN ROLE dagsro;
      CREATE DATABASE dagsro OWNER dagsro;

volumes:
  database:
  media:
