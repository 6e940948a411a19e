# NOT RUN: this file has never been started.
# Put POSTGRES_PASSWORD, SERVER_SECRET and OFFICE_KEY in docker/.env (each: openssl rand -hex 32),
# then: docker compose --file docker/compose.yaml up --detach --build
name: school-transport

services:
  server:
    build:
      context: ..
      dockerfile: docker/Dockerfile
    init: true
    restart: unless-stopped
    # The server takes up to 20 seconds to stop, and Docker would kill it after 10.
    stop_grace_period: 30s
    environment:
      DATABASE_URL: postgres://transport:${POSTGRES_PASSWORD:?}@database/transport
      SERVER_SECRET: ${SERVER_SECRET:?}
      OFFICE_KEY: ${OFFICE_KEY:?}
      # The host's proxy reaches the container from the network's gateway.
      TRUST_PROXY: 172.30.77.1
      OFFICE_URL: http://127.0.0.1:3000
    ports:
      # For an HTTPS proxy on this host; phones never speak to it directly.
      - 127.0.0.1:3000:3000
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
  database:
