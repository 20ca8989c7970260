FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/source,target=/source \
    npm install --global --ignore-scripts /source/car-insurance-account-*.tgz \
    && npm cache clean --force \
    && install --directory --owner=node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
# Otherwise glibc keeps the large blocks that password checks and photos have freed.
ENV MALLOC_MMAP_THRESHOLD_=1048576
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["car-insurance-account"]
CMD ["serve"]
