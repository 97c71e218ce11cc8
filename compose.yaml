# Reads .env, which you copy from .env.example. See docs/operators/install.md.
name: einvoice

x-service: &service
  restart: unless-stopped
  logging: { driver: local } # Rotates, so that logs cannot fill the disk.

services:
  server:
    <<: *service
    build: .
    user: ${TURNKEY_USER:?Set TURNKEY_USER in .env}
    read_only: true
    cap_drop: [ALL]
    security_opt: [no-new-privileges:true]
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://einvoice@database/einvoice
      PGPASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
      TURNKEY_DIR: /turnkey
      STATE_DIR: /app/state
      # The port is not published, so requests from outside come only through Caddy.
      HOST: 0.0.0.0
      PORT: 3000
      TRUST_PROXY: uniquelocal
    # This machine's name, as for Turnkey's database.
    extra_hosts: [host.docker.internal:host-gateway]
    volumes:
      - type: bind
        source: ${TURNKEY_DIR:?Set TURNKEY_DIR in .env}
        target: /turnkey
        bind:
          create_host_path: false # A mistyped path must fail, not become an empty folder.
          propagation: rslave # A share that is mounted after the start shows in the container too.
      - state:/app/state
      - exports:/tmp
    depends_on:
      database: { condition: service_healthy }

  database:
    <<: *service
    image: postgres:17-alpine
    shm_size: 256m
    environment:
      POSTGRES_USER: einvoice
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
      # For pg_dump and the other tools.
      PGUSER: einvoice
      PGDATABASE: einvoice
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1]
      interval: 5s
      start_period: 60s

  caddy:
    <<: *service
    image: caddy:2-alpine
    ports: ['80:80', '443:443']
    environment:
      SITE_ADDRESS: ${SITE_ADDRESS:?Set SITE_ADDRESS in .env}
      BUYER_ADDRESS: ${BUYER_ADDRESS:-}
      SHOP_NETWORKS: ${SHOP_NETWORKS:-}
      SERVER_ADDRESS: server:3000
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  # One for each platform, so that going live starts with an empty database.
  database:
    name: ${COMPOSE_PROJECT_NAME}_database_${EINVOICE_PLATFORM:-production}
  # The highest numbers given out. It must outlast any restore of the database.
  state:
  exports:
  certificates:
