# The server, PostgreSQL and Caddy. docs/deployment.md says what goes in docker/.env.
# This file passes `docker compose config`, and has never been started.
name: school-transport

services:
  caddy:
    image: caddy:2
    # Left out where the host has a proxy of its own.
    profiles: [https]
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:-}
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build:
      context: ..
      dockerfile: docker/Dockerfile
    command: [serve, --host, 0.0.0.0, --backups, /srv/school-transport/backups]
    init: true
    restart: unless-stopped
    # The server takes up to 20 seconds to stop, and Docker would kill it after 10.
    stop_grace_period: 30s
    # For the mail and webhook settings, and TZ.
    env_file: .env
    environment:
      DATABASE_URL: postgres://transport:${POSTGRES_PASSWORD:?}@database/transport
      SERVER_SECRET: ${SERVER_SECRET:?}
      OFFICE_KEY: ${OFFICE_KEY:?}
      PUBLIC_URL: ${DOMAIN:+https://${DOMAIN}}
      # Caddy, or the host's proxy by the network's gateway.
      TRUST_PROXY: 172.30.77.0/24
      OFFICE_URL: http://127.0.0.1:3000
    ports:
      # Phones never speak to it directly.
      - 127.0.0.1:3000:3000
    volumes:
      - backups:/srv/school-transport/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: transport
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, transport]
      interval: 5s
      retries: 12

networks:
  default:
    ipam:
      config:
        - subnet: 172.30.77.0/24
          gateway: 172.30.77.1

volumes:
  backups:
  certificates:
  database:
