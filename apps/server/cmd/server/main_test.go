package main

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkfold/server/dev/serverprocess"
	"inkfold/server/internal/testserver"
)

// runMainVariable makes the test binary act as the server, which saves building a second binary.
const runMainVariable = "INKFOLD_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// restartableServer is a server process behind a proxy, whose address lasts over restarts.
// Reusing the port of the process would fail if another test bound it in between.
type restartableServer struct {
	*serverprocess.Process

	t        *testing.T
	settings testserver.Settings
	proxy    *testserver.Proxy
}

func startServer(t *testing.T) (*restartableServer, *testserver.Client) {
	t.Helper()
	server := &restartableServer{t: t, settings: testserver.NewSettings(t), proxy: testserver.StartHTTPProxy(t)}
	server.settings[runMainVariable] = "1"
	server.startProcess()
	// The test may have stopped the process already.
	t.Cleanup(func() { _ = server.Stop(syscall.SIGKILL) })
	client := testserver.NewClient(t, server.proxy.URL)
	client.Register("ada@inkfold.test", testserver.Password).RequireStatus(http.StatusCreated)
	return server, client
}

func (s *restartableServer) startProcess() {
	var err error
	s.Process, err = serverprocess.Start(s.t.Context(), os.Args[0], s.settings)
	require.NoError(s.t, err)
	s.proxy.SetTargetAddress(strings.TrimPrefix(s.URL, "http://"))
	s.proxy.SetState(testserver.Forwarding)
}

func (s *restartableServer) killAndRestart() {
	require.ErrorContains(s.t, s.Stop(syscall.SIGKILL), "killed")
	s.proxy.SetState(testserver.Disconnecting)
	s.startProcess()
}

func TestServerRefusesToStartWithoutItsSettings(t *testing.T) {
	t.Parallel()

	_, err := serverprocess.Start(t.Context(), os.Args[0], map[string]string{runMainVariable: "1"})

	for _, name := range []string{"TOKEN_SECRET", "DATABASE_URL", "REDIS_URL", "MEDIA_DIRECTORY", "SMTP_HOST", "MAIL_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestServerExitsCleanlyOnSIGTERM(t *testing.T) {
	t.Parallel()
	server, _ := startServer(t)

	assert.NoError(t, server.Stop(syscall.SIGTERM))
}

func TestKillDuringPushesLosesAndDuplicatesNothing(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	load := client.StartPushLoad()

	for range 3 {
		load.WaitForSuccess()
		server.killAndRestart()
	}

	load.StopAndVerify()
}

func TestKillDuringAnUploadExposesNoPartialFile(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	acknowledgedID, interruptedID := client.UploadMedia([]byte("photo")), uuid.NewString()
	content := bytes.Repeat([]byte("video"), 400_000)
	blockingReader, blockingWriter := io.Pipe()
	defer blockingWriter.Close()
	request := client.NewUploadRequest(interruptedID, io.MultiReader(bytes.NewReader(content), blockingReader))
	go func() {
		if response, err := http.DefaultClient.Do(request); err == nil {
			response.Body.Close()
		}
	}()
	testserver.WaitUntil(t, "the server has written part of the upload", func() bool {
		paths, err := filepath.Glob(filepath.Join(server.settings["TMPDIR"], "multipart-*"))
		return err == nil && len(paths) > 0
	})

	server.killAndRestart()

	assert.Equal(t, "photo", string(client.DownloadMedia(acknowledgedID).Body))
	client.DownloadMedia(interruptedID).RequireStatus(http.StatusNotFound)
	client.SendRequest(client.NewUploadRequest(interruptedID, bytes.NewReader(content))).RequireStatus(http.StatusNoContent)
	assert.Equal(t, content, client.DownloadMedia(interruptedID).Body)
}
