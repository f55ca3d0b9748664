name: lovesprig

x-database-password: &database-password ${LOVESPRIG_DATABASE_PASSWORD:?Set it in .env}

services:
  database:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: lovesprig
      POSTGRES_PASSWORD: *database-password
    ports:
      # For backups from the host.
      - 127.0.0.1:${LOVESPRIG_DATABASE_PORT:-5433}:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server that initialises the volume accepts socket connections.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=lovesprig]
      interval: 5s
      start_period: 60s
    logging:
      driver: local

  server:
    build:
      context: .
      dockerfile: server/Dockerfile
    restart: unless-stopped
    init: true
    # The server gives requests in progress 20 s.
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://lovesprig@database/lovesprig
      # Outside the URL, the password needs no percent-encoding.
      PGPASSWORD: *database-password
      HOST: 0.0.0.0
      PORT: 4000
      LOVESPRIG_METRICS_HOST: 0.0.0.0
      LOVESPRIG_METRICS_PORT: 9464
      LOVESPRIG_MEDIA_DIRECTORY: /app/data/media
      # The port is published on loopback only, so every phone arrives through a reverse proxy.
      LOVESPRIG_TRUSTED_PROXY_COUNT: ${LOVESPRIG_TRUSTED_PROXY_COUNT:-1}
    ports:
      - 127.0.0.1:${PORT:-4000}:4000
      - 127.0.0.1:${LOVESPRIG_METRICS_PORT:-9464}:9464
    volumes:
      - media:/app/data/media
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    security_opt: ["no-new-privileges:true"]
    logging:
      # Unlike the default driver, this one rotates its files.
      driver: local
    depends_on:
      database:
        condition: service_healthy

volumes:
  database:
  media:
