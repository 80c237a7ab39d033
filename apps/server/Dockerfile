FROM golang:1.26-alpine AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY api api
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /inkfold-server ./cmd/server

FROM alpine:3.22
# ffmpeg converts recordings for cloud transcription.
RUN apk add --no-cache ca-certificates ffmpeg \
    && adduser -D -H -u 10001 inkfold \
    && install -d -o inkfold -m 700 /var/lib/inkfold/media
COPY --from=build /inkfold-server /usr/local/bin/inkfold-server
USER 10001
# The clean-up job empties uploads/, so temporary files of a killed process do not accumulate.
ENV MEDIA_DIRECTORY=/var/lib/inkfold/media \
    TMPDIR=/var/lib/inkfold/media/uploads
VOLUME /var/lib/inkfold/media
EXPOSE 8080
HEALTHCHECK CMD wget -q -O /dev/null "http://127.0.0.1:${PORT:-8080}/health/ready"
ENTRYPOINT ["inkfold-server"]
