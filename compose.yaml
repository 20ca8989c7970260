# Production on one host, behind your own TLS proxy. See docs/deploy.md for what goes in .env.
services:
  api:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:3000:3000
    env_file: .env
    environment:
      DATABASE_URL: postgres://insurance:${POSTGRES_PASSWORD:?set it in .env}@database/insurance
      FILES_DIR: /data/files
      INSURER_FILE: /etc/insurer.json
      # A proxy on the host reaches the container from the network's gateway.
      TRUST_PROXY: uniquelocal
    volumes:
      - files:/data
      - ./insurer.json:/etc/insurer.json:ro
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: insurance
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=insurance]
      interval: 5s

volumes:
  database:
  files:
