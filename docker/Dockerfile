# NOT RUN: this file has never been built.
# From the project's root: docker build --file docker/Dockerfile --tag school-transport .

FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
# Installing also builds.
RUN npm ci && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/package \
    npm install --global /package/school-transport-*.tgz \
    && npm cache clean --force \
    && install -d -m 700 -o node -g node /srv/school-transport/data /srv/school-transport/backups
USER node
WORKDIR /srv/school-transport
# Holds the embedded database and its keys; unused when DATABASE_URL is set.
VOLUME /srv/school-transport/data
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["school-transport"]
CMD ["serve", "--host", "0.0.0.0"]
