name: inkfold

services:
  server:
    build: ../apps/server
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://inkfold@postgres/inkfold
      PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in docker/.env}
      REDIS_URL: redis://redis:6379
      # The reverse proxy on the host reaches the container through the network's gateway.
      TRUSTED_PROXIES: 172.29.80.1
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - media:/var/lib/inkfold/media
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_healthy }

  postgres:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: inkfold
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=inkfold]
      interval: 5s
      retries: 12

  redis:
    image: redis:7-alpine
    restart: unless-stopped
    command: [redis-server, --appendonly, 'yes']
    volumes:
      - redis:/data
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

networks:
  default:
    ipam:
      config:
        - { subnet: 172.29.80.0/24, gateway: 172.29.80.1 }

volumes:
  media:
  postgres:
  redis:
