openapi: 3.0.3
info:
  title: Inkfold API
  version: 1.0.0
  description: |
    Accounts, note sync, media storage and cloud AI for the Inkfold app.

    Timestamps are milliseconds since the Unix epoch. String lengths are Unicode code points.
    JSON strings must not contain a NUL character or a lone surrogate.
    Every failure returns an `Error` body with a stable `code`.
security:
  - accessToken: []
tags:
  - name: health
  - name: auth
  - name: account
  - name: sync
  - name: media
  - name: ai

paths:
  /info:
    get:
      operationId: getServerInfo
      tags: [health]
      summary: Identify an Inkfold server.
      security: []
      responses:
        '200':
          description: The service name and the sync schema version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerInfo' }
  /health/live:
    get:
      operationId: getLiveness
      tags: [health]
      summary: Report that the process is running.
      security: []
      responses:
        '204': { description: The process is running. }
  /health/ready:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report whether the process can serve requests.
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable. Push and pull work without Redis.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }

  /auth/register:
    post:
      operationId: register
      tags: [auth]
      summary: Create an account and its first session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '409': { $ref: '#/components/responses/EmailTaken' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Create a session. It replaces the user's earlier session with the same device id.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/InvalidCredentials' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      tags: [auth]
      summary: Issue an access token and extend the session.
      description: The refresh token stays valid as long as its session, so a lost response is harmless.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The new access token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefreshResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: Revoke the session of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The token has no session now. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /auth/password-reset/request:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Email a six-digit code that is valid for 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: The same response whether or not the account exists. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a password with an emailed code and revoke every session.
      description: A wrong or expired code, or an unknown email, returns 400 `invalid_reset_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204': { description: The password was set. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }

  /account/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change the password and revoke every other session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: The password was changed. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/InvalidCredentials' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /account/delete:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account with its sessions, notes and media files.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: The account was deleted. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/InvalidCredentials' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /account/sessions:
    get:
      operationId: listSessions
      tags: [account]
      summary: List the signed-in devices, most recently active first.
      responses:
        '200':
          description: The user's sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /account/sessions/{sessionId}:
    delete:
      operationId: deleteSession
      tags: [account]
      summary: Revoke a session. It loses API and WebSocket access at once.
      parameters:
        - { name: sessionId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The session was revoked. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }

  /sync/push:
    post:
      operationId: pushNotes
      tags: [sync]
      summary: Apply up to 200 operations and 8 MiB in one transaction.
      description: |
        An invalid operation, or a second one on the same note, gets a `rejected` result and blocks
        no other operation. If the stored notes of the `stale` results would exceed 8 MiB, the
        response is 413 and nothing is written: send the operations in smaller requests.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per operation, in the order of the request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/SyncMismatch' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /sync/pull:
    get:
      operationId: pullNotes
      tags: [sync]
      summary: Return the latest state of each note that changed after a cursor.
      description: A page ends at `limit` notes or after about 4 MiB of snapshots.
      parameters:
        - name: since
          in: query
          required: true
          description: The `cursor` of the previous page, or 0 for all notes.
          schema: { $ref: '#/components/schemas/SequenceNumber' }
        - name: schemaVersion
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SchemaVersion' }
        - name: databaseGeneration
          in: query
          required: true
          schema: { $ref: '#/components/schemas/DatabaseGeneration' }
        - name: limit
          in: query
          description: The maximum number of notes in the page; 500 if absent.
          schema: { $ref: '#/components/schemas/PageLimit' }
      responses:
        '200':
          description: One page of notes and tombstones, by ascending `sequenceNumber`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/SyncMismatch' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
  /sync/live:
    get:
      operationId: connectLive
      tags: [sync]
      summary: Open a WebSocket that announces the user's latest sequence number.
      description: |
        Messages are JSON text frames. Within 10 s the client sends one `LiveAuthentication`.
        The server then sends `LiveEvent` messages: `ready` once, `changed` after a write, and
        `heartbeat` at least every 25 s. The connection outlives the access token and ends with the session.

        Close codes: 4400 for a missing or malformed first message, 4401 for a refused token or a
        revoked session, 1001 for a server shutdown, 1013 while the database is unavailable.
      security: []
      responses:
        '101': { description: The WebSocket handshake succeeded. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { description: The `Origin` header names an origin that is not allowed. }

  /media/{attachmentId}:
    parameters:
      - name: attachmentId
        in: path
        required: true
        description: An attachment's `id` or `strokesMediaId`. Each user has a separate id space.
        schema: { $ref: '#/components/schemas/Id' }
    put:
      operationId: uploadMedia
      tags: [media]
      summary: Store a file of up to 100 MiB.
      description: |
        A stored file never changes: a repeated upload succeeds and keeps the first content.
        The upload may precede or follow the push of the notes that refer to it.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '204': { description: The file is stored. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '5XX': { $ref: '#/components/responses/ServerFailure' }
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Download a file. Supports the `Range` header.
      responses:
        '200': { $ref: '#/components/responses/MediaContent' }
        '206': { $ref: '#/components/responses/MediaContent' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '416': { description: The range is outside the file. }
        '5XX': { $ref: '#/components/responses/ServerFailure' }

  /ai/summarise:
    post:
      operationId: summariseNote
      tags: [ai]
      summary: Stream a summary of a note's text and images.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SummariseRequest' }
      responses:
        '200': { $ref: '#/components/responses/AiEventStream' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/AiRefused' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/AiFailure' }
  /ai/ask:
    post:
      operationId: answerQuestion
      tags: [ai]
      summary: Stream the answer to a question about an image or about passages of notes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AskRequest' }
      responses:
        '200': { $ref: '#/components/responses/AiEventStream' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/AiRefused' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/AiFailure' }
  /ai/transcribe:
    post:
      operationId: transcribeAudio
      tags: [ai]
      summary: Stream the transcript of an uploaded recording of up to 30 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranscribeRequest' }
      responses:
        '200': { $ref: '#/components/responses/AiEventStream' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/AiRefused' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '422': { $ref: '#/components/responses/AudioUnusable' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/AiFailure' }
  /ai/tags:
    post:
      operationId: suggestTags
      tags: [ai]
      summary: Suggest up to three tags for a note.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TagsRequest' }
      responses:
        '200':
          description: The suggested tags, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TagsResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/AiRefused' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '5XX': { $ref: '#/components/responses/AiFailure' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    BadRequest:
      description: '`malformed_request`, or `invalid_field` with the name of the field.'
      content: &errorContent
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid or expired, or its session has ended.'
      content: *errorContent
    InvalidCredentials:
      description: '`invalid_credentials`: the email or password is wrong.'
      content: *errorContent
    NotFound:
      description: '`not_found`: the user has no such resource.'
      content: *errorContent
    EmailTaken:
      description: '`email_taken`: an account with this email exists.'
      content: *errorContent
    SyncMismatch:
      description: |
        `client_outdated` or `server_outdated`: `schemaVersion` is not the server's.
        `database_generation_mismatch`: the database was restored; the error's `databaseGeneration` is the current one.
      content: *errorContent
    PayloadTooLarge:
      description: '`payload_too_large`: the request body exceeds the limit of its route.'
      content: *errorContent
    RateLimited:
      description: '`rate_limited`: the error has `retryAfterSeconds`.'
      headers:
        Retry-After: { required: true, schema: { type: integer } }
      content: *errorContent
    ServerFailure:
      description: 500 `internal_error`, 503 `service_unavailable` or 507 `storage_full`. Retry later.
      content: *errorContent
    AiRefused:
      description: '`ai_refused`: the provider refused the request.'
      content: *errorContent
    AudioUnusable:
      description: '`audio_too_long` or `audio_unreadable`.'
      content: *errorContent
    AiFailure:
      description: |
        501 `ai_not_configured` or `ffmpeg_missing`, 502 `ai_unreachable` or `ai_failed`,
        504 `ai_timeout`, or a general server failure.
      content: *errorContent
    AiEventStream:
      description: |
        Server-sent events. Each `data` line is one `AiEvent`, and the last is `done` or `error`.
        A failure before the first event is an HTTP error.
      content:
        text/event-stream:
          schema: { type: string }
    MediaContent:
      description: The file or the requested range of it, as a download.
      content:
        application/octet-stream:
          schema: { type: string, format: binary }

  schemas:
    Id:
      type: string
      description: A lower-case UUID of any version.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    NullableId:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp: { type: integer, format: int64 }
    NullableTimestamp: { type: integer, format: int64, nullable: true }
    DeviceId: { type: string, minLength: 1, maxLength: 200 }

    ErrorCode:
      type: string
      enum:
        - malformed_request
        - invalid_field
        - payload_too_large
        - unauthorized
        - invalid_credentials
        - invalid_reset_code
        - email_taken
        - not_found
        - method_not_allowed
        - rate_limited
        - client_outdated
        - server_outdated
        - database_generation_mismatch
        - note_too_large
        - ai_not_configured
        - ai_refused
        - ai_unreachable
        - ai_timeout
        - ai_failed
        - ffmpeg_missing
        - audio_too_long
        - audio_unreadable
        - storage_full
        - service_unavailable
        - internal_error
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English for developers and logs. }
        field:
          type: string
          description: The dotted path of the invalid field, such as `snapshot.tags.0.name`.
        retryAfterSeconds: { type: integer }
        databaseGeneration: { $ref: '#/components/schemas/DatabaseGeneration' }

    ServerInfo:
      type: object
      required: [service, schemaVersion]
      properties:
        service: { type: string, enum: [inkfold] }
        schemaVersion: { $ref: '#/components/schemas/SchemaVersion' }
    Readiness:
      type: object
      required: [isRedisReachable]
      properties:
        isRedisReachable: { type: boolean }

    Email:
      type: string
      description: Trimmed and compared without regard to case.
      maxLength: 254
    Password:
      type: string
      description: At most 72 bytes as UTF-8.
      minLength: 1
      maxLength: 72
    NewPassword:
      type: string
      description: At least 8 characters, and at most 72 bytes as UTF-8.
      minLength: 8
      maxLength: 72
    Platform: { type: string, enum: [android, ios, web] }
    Device:
      type: object
      required: [id, name, platform]
      properties:
        id: { $ref: '#/components/schemas/DeviceId' }
        name: { type: string, minLength: 1, maxLength: 255 }
        platform: { $ref: '#/components/schemas/Platform' }
    SignUpRequest:
      type: object
      required: [email, password, device]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        device: { $ref: '#/components/schemas/Device' }
    SignInRequest:
      type: object
      required: [email, password, device]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        device: { $ref: '#/components/schemas/Device' }
    SessionGrant:
      type: object
      required: [userId, email, sessionId, accessToken, refreshToken, databaseGeneration]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        sessionId: { $ref: '#/components/schemas/Id' }
        accessToken: { type: string }
        refreshToken: { type: string }
        databaseGeneration: { $ref: '#/components/schemas/DatabaseGeneration' }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    RefreshResponse:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    Session:
      type: object
      required: [id, device, createdAt, lastActiveAt, isCurrent]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        device: { $ref: '#/components/schemas/Device' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastActiveAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrent: { type: boolean }
    SessionList:
      type: object
      required: [sessions]
      properties:
        sessions: { type: array, items: { $ref: '#/components/schemas/Session' } }

    SchemaVersion:
      type: integer
      description: The version of the snapshot format. It is 1.
    DatabaseGeneration:
      type: string
      description: An opaque value that changes when the server's database is restored.
    SequenceNumber:
      type: integer
      format: int64
      minimum: 0
      description: |
        Counts a user's accepted writes from 1, without gaps. A device whose accepted write has the
        number that follows its cursor may advance the cursor to that number.
    PageLimit: { type: integer, minimum: 1, maximum: 1000 }
    PushRequest:
      type: object
      required: [schemaVersion, databaseGeneration, operations]
      properties:
        schemaVersion: { $ref: '#/components/schemas/SchemaVersion' }
        databaseGeneration: { $ref: '#/components/schemas/DatabaseGeneration' }
        operations:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/PushOperation' }
    PushOperation:
      type: object
      description: |
        `baseSequenceNumber` is 0 for a note that the device never shared with the server. A note
        that the server lacks is accepted with any base. `deviceId` is the sending device, under
        which the server remembers `operationId`. A null `snapshot` is a tombstone.
      required: [operationId, noteId, baseSequenceNumber, version, updatedAt, deviceId, snapshot]
      properties:
        operationId: { $ref: '#/components/schemas/Id' }
        noteId: { $ref: '#/components/schemas/Id' }
        baseSequenceNumber: { $ref: '#/components/schemas/SequenceNumber' }
        version: { type: integer, format: int64 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        snapshot: { $ref: '#/components/schemas/SnapshotOrTombstone' }
    PushResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }
    PushResult:
      oneOf:
        - $ref: '#/components/schemas/AcceptedResult'
        - $ref: '#/components/schemas/StaleResult'
        - $ref: '#/components/schemas/RejectedResult'
    AcceptedResult:
      type: object
      required: [status, sequenceNumber, missingMediaIds]
      properties:
        status: { type: string, enum: [accepted] }
        sequenceNumber: { $ref: '#/components/schemas/SequenceNumber' }
        missingMediaIds:
          type: array
          description: The files that the snapshot refers to and the server lacks.
          items: { $ref: '#/components/schemas/Id' }
    StaleResult:
      type: object
      required: [status, note]
      properties:
        status: { type: string, enum: [stale] }
        note: { $ref: '#/components/schemas/StoredNote' }
    RejectedResult:
      type: object
      description: The error code is `invalid_field`, `malformed_request` or `note_too_large`.
      required: [status, error]
      properties:
        status: { type: string, enum: [rejected] }
        error: { $ref: '#/components/schemas/Error' }
    PullResponse:
      type: object
      required: [notes, cursor, hasMore]
      properties:
        notes: { type: array, items: { $ref: '#/components/schemas/StoredNote' } }
        cursor: { $ref: '#/components/schemas/SequenceNumber' }
        hasMore: { type: boolean }
    StoredNote:
      type: object
      description: The `deviceId` of a tombstone that the trash purge wrote is `server`.
      required: [noteId, sequenceNumber, version, updatedAt, deviceId, snapshot]
      properties:
        noteId: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { $ref: '#/components/schemas/SequenceNumber' }
        version: { type: integer, format: int64 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        snapshot: { $ref: '#/components/schemas/SnapshotOrTombstone' }
    LiveAuthentication:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    LiveEvent:
      type: object
      required: [type, sequenceNumber]
      properties:
        type: { type: string, enum: [ready, changed, heartbeat] }
        sequenceNumber: { $ref: '#/components/schemas/SequenceNumber' }

    SnapshotOrTombstone:
      nullable: true
      allOf: [{ $ref: '#/components/schemas/NoteSnapshot' }]
      x-go-type: jsontext.Value
      x-go-type-import: { path: github.com/go-json-experiment/json/jsontext }
      x-go-type-skip-optional-pointer: true
    NoteSnapshot:
      type: object
      description: One note with everything it owns, at most 4 MiB as JSON. It is stored verbatim.
      required:
        - id
        - title
        - body
        - isChecklist
        - checklistItems
        - conversionId
        - colour
        - shape
        - pattern
        - state
        - trashedAt
        - isPinned
        - isPrivate
        - createdAt
        - updatedAt
        - deviceId
        - version
        - tags
        - reminders
        - attachments
        - aiResults
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string, maxLength: 200 }
        body: { $ref: '#/components/schemas/NoteBody' }
        isChecklist: { type: boolean }
        checklistItems: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }
        conversionId: { $ref: '#/components/schemas/NullableId' }
        colour:
          type: string
          enum: [white, red, orange, yellow, green, teal, blue, purple, pink, grey]
        shape:
          type: string
          enum:
            - rounded
            - square
            - stickyNote
            - perforatedPaper
            - frostedGlass
            - washiTape
            - foldedCorner
            - tornEdge
            - ticket
            - indexCard
            - spiralNotebook
            - speechBubble
            - postageStamp
        pattern:
          type: string
          enum:
            - none
            - blueprint
            - topography
            - mountains
            - dots
            - grid
            - ruled
            - waves
            - honeycomb
            - stripes
            - confetti
            - stars
            - leaves
        state: { type: string, enum: [active, archived, trashed] }
        trashedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        isPinned: { type: boolean }
        isPrivate: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { type: string }
        version: { type: integer, format: int64 }
        tags: { type: array, items: { $ref: '#/components/schemas/NoteTag' } }
        reminders: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        attachments:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/Attachment' }
        aiResults: { type: array, items: { $ref: '#/components/schemas/AiResult' } }
    NoteBody:
      type: object
      description: ProseMirror JSON. `content` nests at most 48 deep; the `doc` node has depth 1.
      required: [type, content]
      properties:
        type: { type: string, enum: [doc] }
        content:
          type: array
          items:
            type: object
            description: A node. The server does not interpret its other properties.
            required: [type]
            properties:
              type: { type: string }
    ContentSource: { type: string, enum: [user, ai] }
    ChecklistItem:
      type: object
      required: [id, text, done, order]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        done: { type: boolean }
        order: { type: number }
    NoteTag:
      type: object
      required: [name, category, source, isDismissed]
      properties:
        name: { type: string, maxLength: 40 }
        category: { type: string, nullable: true }
        source: { $ref: '#/components/schemas/ContentSource' }
        isDismissed: { type: boolean }
    Reminder:
      type: object
      required: [id, fireAt, repeat, source, status, sourceText, isUserEdited, snoozedUntil]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fireAt: { $ref: '#/components/schemas/Timestamp' }
        repeat: { type: string, enum: [none, daily, weekly, monthly] }
        source: { $ref: '#/components/schemas/ContentSource' }
        status: { type: string, enum: [suggested, scheduled, dismissed] }
        sourceText: { type: string, nullable: true }
        isUserEdited: { type: boolean }
        snoozedUntil: { $ref: '#/components/schemas/NullableTimestamp' }
    Attachment:
      type: object
      description: '`id` is also the id of the media file. Several notes may refer to one file.'
      required:
        - id
        - kind
        - fileName
        - mime
        - sizeBytes
        - durationMs
        - transcript
        - recognizedText
        - waveformPeaks
        - strokesMediaId
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [image, video, file, audio, drawing] }
        fileName: { type: string }
        mime: { type: string }
        sizeBytes: { type: number }
        durationMs: { type: number, nullable: true }
        transcript: { type: string, nullable: true }
        recognizedText: { type: string, nullable: true }
        waveformPeaks: { type: array, nullable: true, items: { type: number } }
        strokesMediaId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    AiResult:
      type: object
      required: [id, kind, engine, text, caption, attachmentId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [summary, answer, transcript] }
        engine: { type: string, enum: [device, cloud] }
        text: { type: string }
        caption: { type: string, nullable: true }
        attachmentId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    AiImage:
      type: object
      required: [mime, base64]
      properties:
        mime: { type: string, enum: [image/jpeg, image/png] }
        base64: { type: string, minLength: 1 }
    SummariseRequest:
      type: object
      required: [text, images]
      properties:
        text:
          type: string
          description: The note's text, checklist and transcripts as plain text.
          maxLength: 1000000
        images: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/AiImage' } }
    AskRequest:
      type: object
      required: [question, passages, history]
      properties:
        question: { type: string, minLength: 1, maxLength: 2000 }
        image: { $ref: '#/components/schemas/AiImage' }
        passages:
          type: array
          description: Numbered from 1. The answer cites them as [1], [2] and so on.
          maxItems: 20
          items: { type: string, maxLength: 4000 }
        history:
          type: array
          description: Earlier questions of the conversation, oldest first.
          maxItems: 20
          items: { $ref: '#/components/schemas/AskTurn' }
    AskTurn:
      type: object
      required: [question, answer]
      properties:
        question: { type: string }
        answer: { type: string }
    TranscribeRequest:
      type: object
      required: [attachmentId]
      properties:
        attachmentId: { $ref: '#/components/schemas/Id' }
    TagsRequest:
      type: object
      required: [text, existingTags]
      properties:
        text: { type: string, maxLength: 1000000 }
        existingTags: { type: array, maxItems: 200, items: { type: string, maxLength: 40 } }
    TagsResponse:
      type: object
      required: [tags]
      properties:
        tags: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/TagSuggestion' } }
    TagSuggestion:
      type: object
      required: [name, category]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
        category: { type: string }
    AiEvent:
      oneOf:
        - $ref: '#/components/schemas/AiChunkEvent'
        - $ref: '#/components/schemas/AiProgressEvent'
        - $ref: '#/components/schemas/AiErrorEvent'
        - $ref: '#/components/schemas/AiDoneEvent'
    AiChunkEvent:
      type: object
      required: [type, text]
      properties:
        type: { type: string, enum: [chunk] }
        text: { type: string, description: Text to append to the output. }
    AiProgressEvent:
      type: object
      required: [type, fraction]
      properties:
        type: { type: string, enum: [progress] }
        fraction: { type: number, format: double, minimum: 0, maximum: 1 }
    AiErrorEvent:
      type: object
      required: [type, error]
      properties:
        type: { type: string, enum: [error] }
        error: { $ref: '#/components/schemas/Error' }
    AiDoneEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [done] }
