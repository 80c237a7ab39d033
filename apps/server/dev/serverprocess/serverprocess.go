// Package serverprocess builds the production binary and runs it as a child process, for the
// benchmarks and for tests that kill the server.
package serverprocess

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"

	"github.com/go-json-experiment/json"
)

// Process is a running server.
type Process struct {
	URL     string
	PID     int
	command *exec.Cmd
}

// BuildBinary compiles cmd/server into outputDirectory and returns the path of the binary.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "inkfold-server")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "inkfold/server/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/server: %w: %s", err, output)
	}
	return binaryPath, nil
}

// Start runs the binary with only the variables in environment and waits until it listens.
func Start(ctx context.Context, binaryPath string, environment map[string]string) (*Process, error) {
	command := exec.CommandContext(ctx, binaryPath)
	command.Stderr = os.Stderr
	command.Env = []string{}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	stdout, err := command.StdoutPipe()
	if err == nil {
		err = command.Start()
	}
	if err != nil {
		return nil, fmt.Errorf("start %s: %w", binaryPath, err)
	}
	lines := bufio.NewScanner(stdout)
	var lastLine string
	for lines.Scan() {
		lastLine = lines.Text()
		var entry struct {
			Address string `json:"address"`
		}
		if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Address != "" {
			// A full pipe would block the server's logger.
			go func() { _, _ = io.Copy(io.Discard, stdout) }()
			return &Process{URL: "http://" + entry.Address, PID: command.Process.Pid, command: command}, nil
		}
	}
	return nil, errors.Join(fmt.Errorf("the server exited before listening: %s", lastLine), command.Wait())
}

// Stop sends signal and waits. It returns an error unless the exit status is 0.
func (p *Process) Stop(signal os.Signal) error {
	return errors.Join(p.command.Process.Signal(signal), p.command.Wait())
}
